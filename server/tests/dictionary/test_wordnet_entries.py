import pytest

from earword.dictionary.wordnet import WordNet
from earword.dictionary.wordnet_entries import is_full_sentence


def test_most_frequent_sense_comes_first_across_parts_of_speech(small_dictionary):
    entries = [small_dictionary.look_up(word) for word in ("go", "dog")]

    assert [entry.senses[0].part_of_speech for entry in entries] == ["verb", "noun"]


def test_entry_has_at_most_three_senses(small_dictionary):
    assert len(small_dictionary.look_up("run").senses) == 3


def test_common_word_hides_the_proper_noun(small_dictionary):
    entry = small_dictionary.look_up("Badger")

    assert not any("Wisconsin" in sense.definition for sense in entry.senses)


def test_final_accent_selects_the_noun(small_dictionary):
    entries = [small_dictionary.look_up(word) for word in ("résumé", "resume")]

    assert [entry.senses[0].part_of_speech for entry in entries] == ["noun", "verb"]


def test_proper_noun_keeps_its_capital(small_dictionary):
    assert small_dictionary.look_up("portugal").headword == "Portugal"


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [("geese", "goose"), ("gave up", "give up"), ("lost my temper", "lose one's temper")],
)
def test_inflection_reaches_a_wordnet_word(small_dictionary, query, expected_headword):
    assert small_dictionary.look_up(query).headword == expected_headword


def test_definition_excludes_the_examples_of_the_gloss(small_dictionary):
    assert small_dictionary.look_up("give up").senses[0].definition.count('"') == 0


def test_wordnet_sentence_is_capitalized_and_punctuated(small_dictionary):
    expected_examples = ["You'll have to lug this suitcase."]

    assert small_dictionary.look_up("lug").senses[0].examples == expected_examples


def test_sentence_without_the_word_is_left_out(small_dictionary):
    # The synset's examples, such as "The deer population is thriving", use synonyms.
    assert small_dictionary.look_up("flourish").senses[0].examples == []


def test_sentences_of_other_entries_serve_as_examples(small_dictionary):
    expected_examples = ["The orchids are thriving on my kitchen shelf."]

    assert small_dictionary.look_up("orchid").senses[0].examples == expected_examples


def test_word_without_sentences_has_no_examples(small_dictionary):
    assert small_dictionary.look_up("aardvark").senses[0].examples == []


def test_wordnet_word_has_cmudict_phonemes(small_dictionary):
    assert small_dictionary.look_up("orchid").senses[0].phonemes == "AO1 R K AH0 D"


@pytest.mark.parametrize(
    ("example", "part_of_speech"),
    [
        ("she was candid about her past", "adjective"),
        ("the roads are icy tonight", "adjective"),
        ("The crowd dispersed after midnight", "verb"),
    ],
)
def test_clause_with_a_subject_is_a_full_sentence(example, part_of_speech):
    assert is_full_sentence(example, part_of_speech)


@pytest.mark.parametrize(
    ("example", "part_of_speech"),
    [
        ("a candid talk about money", "adjective"),
        ("the house that was icy inside", "adjective"),
        ("was candid about her past", "adjective"),
        ("disperse the crowd after midnight", "verb"),
        ("he paid $20 for it", "verb"),
    ],
)
def test_fragment_or_unspeakable_text_is_not_a_full_sentence(example, part_of_speech):
    assert not is_full_sentence(example, part_of_speech)


def test_missing_wordnet_directory_names_the_fix(tmp_path):
    with pytest.raises(FileNotFoundError, match="set WORDNET_DIRECTORY"):
        WordNet(tmp_path)
