from collections import Counter

from sotto.assistant.language.terms import stem_word
from sotto.assistant.language.words import read_word_list, split_words


def test_no_synonym_overrides_another_with_the_same_stems():
    phrase_counts = Counter(
        " ".join(map(stem_word, split_words(phrase)))
        for line in read_word_list("synonyms")
        for phrase in line.split(":")[1].split(",")
    )

    assert [phrase for phrase, count in phrase_counts.items() if count > 1] == []
