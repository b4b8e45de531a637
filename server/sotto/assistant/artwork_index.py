from sqlalchemy.orm import Session

from sotto.assistant.language.terms import extract_terms
from sotto.assistant.language.vocabulary import Vocabulary
from sotto.assistant.language.words import normalize_text
from sotto.assistant.term_index import TermIndex
from sotto.sync.artwork_changes import load_artwork_changes
from sotto.sync.published_records import PublishedRecords
from sotto.sync.schemas import Artwork


class ArtworkIndex:
    """The public artworks by name: a title, an artist or a surname. It outlives a revision."""

    def __init__(self) -> None:
        self.vocabulary = Vocabulary()
        self._works_by_id: dict[str, Artwork] = {}
        self._work_ids_by_name: dict[str, set[str]] = {}
        self._name_index = TermIndex[str]()
        self._fingerprints_by_id: dict[str, str] = {}

    def apply_changes(self, session: Session, records: PublishedRecords) -> None:
        """Index only the artworks that have changed since the previous call."""
        changes = load_artwork_changes(session, records, self._fingerprints_by_id)
        outdated_ids = changes.removed_ids | {work.id for work in changes.changed_artworks}
        for work_id in outdated_ids & self._works_by_id.keys():
            self._remove_work(self._works_by_id[work_id])
        for work in changes.changed_artworks:
            if not work.exclusive:
                self._add_work(work)
        self._fingerprints_by_id = changes.fingerprints_by_id

    def find_names(self, terms: frozenset[str], max_count: int) -> list[str]:
        return self._name_index.find_keys(terms, max_count)

    def list_works(self, name: str) -> list[Artwork]:
        return [self._works_by_id[work_id] for work_id in sorted(self._work_ids_by_name[name])]

    def _add_work(self, work: Artwork) -> None:
        self._works_by_id[work.id] = work
        self.vocabulary.add_text(_join_texts(work))
        for name in _list_names(work):
            if name not in self._work_ids_by_name:
                self._work_ids_by_name[name] = set()
                self._name_index.add_document(name, extract_terms(name))
            self._work_ids_by_name[name].add(work.id)

    def _remove_work(self, work: Artwork) -> None:
        del self._works_by_id[work.id]
        self.vocabulary.remove_text(_join_texts(work))
        for name in _list_names(work):
            self._work_ids_by_name[name].remove(work.id)
            if not self._work_ids_by_name[name]:
                del self._work_ids_by_name[name]
                self._name_index.remove_document(name, extract_terms(name))


def _list_names(work: Artwork) -> set[str]:
    names = map(normalize_text, (work.title, work.artist, *work.artist.split()[-1:]))
    return set(filter(None, names))


def _join_texts(work: Artwork) -> str:
    return f"{work.title} {work.artist} {work.year} {work.medium}"
