from uuid import uuid4

from earword.speech import SpeechError


def test_enrichment_gives_a_definition_and_examples(learner):
    (word,) = learner.enrich(learner.add_word("Candid"))

    assert (word["enrichStatus"], word["entry"]["source"]) == ("ready", "dictionary")
    assert len(word["entry"]["senses"][0]["examples"]) == 3


def test_enrichment_falls_back_to_wordnet(learner):
    (word,) = learner.enrich(learner.add_word("aardwolf"))

    assert (word["enrichStatus"], word["entry"]["source"]) == ("ready", "wordnet")


def test_misspelled_word_fails_with_suggestions(learner):
    (word,) = learner.enrich(learner.add_word("resiliant"))

    assert word["enrichStatus"] == "failed"
    assert "resilient" in word["spellingSuggestions"]


def test_enrichment_reaches_other_devices(learner):
    word_id = learner.add_word("candid")
    revision = learner.pull()["revision"]

    words = learner.enrich(word_id)

    assert learner.pull(revision)["words"] == words


def test_enrichment_keeps_an_edit(learner):
    word_id = learner.add_word("candid")
    learner.update_word(word_id, editedDefinition="honest")

    assert learner.enrich(word_id)[0]["editedDefinition"] == "honest"


def test_enrichment_does_not_revive_a_deleted_word(learner):
    word_id = learner.add_word("candid")
    learner.delete_word(word_id)

    assert learner.enrich(word_id)[0]["isDeleted"]


def test_enrichment_leaves_out_unknown_ids(learner):
    assert learner.enrich(str(uuid4())) == []


def test_pronunciation_speaks_the_headword_with_the_phonemes_of_the_sense(learner, adapters):
    (word,) = learner.enrich(learner.add_word("record"))
    senses = word["entry"]["senses"]

    response = learner.get(f"/words/{word['id']}/pronunciation?senseIndex={len(senses) - 1}")

    assert response.headers["content-type"] == "audio/mp4"
    (utterance,) = adapters.speech_synthesizer.utterances
    assert utterance.pronunciations == (("record", senses[-1]["phonemes"]),)


def test_word_without_an_entry_has_a_pronunciation(learner):
    word_id = learner.add_word("blorf")

    assert learner.get(f"/words/{word_id}/pronunciation").status_code == 200


def test_pronunciation_returns_503_when_the_speech_engine_fails(learner, adapters):
    adapters.speech_synthesizer.error = SpeechError("festival timed out")

    response = learner.get(f"/words/{learner.add_word('candid')}/pronunciation")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
