from hypothesis import given
from hypothesis import strategies as st

from sotto.assistant.term_index import TermIndex

term_sets = st.frozensets(st.sampled_from("abcde"))


def build_index(**texts_by_key):
    index = TermIndex()
    for key, text in texts_by_key.items():
        index.add_document(key, frozenset(text.split()))
    return index


def test_rare_term_outranks_a_common_one():
    index = build_index(a="red", b="red", c="heron")

    assert index.find_keys(frozenset({"red", "heron"}), max_count=1) == ["c"]


def test_short_document_outranks_a_long_one():
    index = build_index(a="red sails evening", b="red sails", c="heron")

    assert index.find_keys(frozenset({"red"}), max_count=3) == ["b", "a"]


@given(kept=st.lists(term_sets), removed=st.lists(term_sets), query=term_sets)
def test_removed_documents_do_not_affect_the_ranking(kept, removed, query):
    edited_index, expected_index = TermIndex(), TermIndex()
    for key, terms in enumerate(kept + removed):
        edited_index.add_document(key, terms)
    for key, terms in enumerate(removed, start=len(kept)):
        edited_index.remove_document(key, terms)
    for key, terms in enumerate(kept):
        expected_index.add_document(key, terms)

    assert edited_index.find_keys(query, 10) == expected_index.find_keys(query, 10)
