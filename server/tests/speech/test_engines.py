"""Runs the installed flite and Festival."""

import io

import av
import numpy as np
import pytest

from earword.speech import (
    SpeechError,
    SpeechSettings,
    create_speech_synthesizer,
    render_pronunciation,
)
from earword.speech.heteronyms import HETERONYMS
from earword.speech.synthesizer import SAMPLE_RATE, Utterance

SENTENCE = "Please record the meeting for me."
LONG_PHONEMES = "IH2 N T ER0 N AE2 SH AH0 N AH0 L AH0 Z EY1 SH AH0 N"

for_each_speaker = pytest.mark.parametrize("speaker", ["narrator", "second"])


@pytest.fixture(scope="module")
def synthesizer():
    return create_speech_synthesizer(SpeechSettings())


def measure_utterances(synthesizer, *utterances):
    return [len(clip) / SAMPLE_RATE for clip in synthesizer.synthesize(utterances)]


@for_each_speaker
def test_slow_speech_is_about_a_third_longer(synthesizer, speaker):
    normal_sec, slow_sec = measure_utterances(
        synthesizer, Utterance(speaker, SENTENCE), Utterance(speaker, SENTENCE, is_slow=True)
    )

    assert slow_sec / normal_sec == pytest.approx(1.33, abs=0.15)


@for_each_speaker
@pytest.mark.parametrize("spelling", ["record", "read", "lead", "tsk", "caf\u00e9"])
def test_given_phonemes_replace_the_engine_pronunciation(synthesizer, speaker, spelling):
    forced_clip, expected_clip = synthesizer.synthesize(
        [
            Utterance(speaker, f"{text.capitalize()}.", pronunciations=((text, LONG_PHONEMES),))
            for text in (spelling, "table")
        ]
    )

    assert len(forced_clip) == pytest.approx(len(expected_clip), rel=0.1)


@for_each_speaker
def test_phonemes_apply_to_the_exact_form_only(synthesizer, speaker):
    text = "She recorded it."
    default_clip, clip = synthesizer.synthesize(
        [
            Utterance(speaker, text),
            Utterance(speaker, text, pronunciations=(("record", LONG_PHONEMES),)),
        ]
    )

    assert np.array_equal(clip, default_clip)


@for_each_speaker
def test_reading_is_not_spoken_as_the_town(synthesizer, speaker):
    text = "Reading is fun."
    default_clip, expected_clip = synthesizer.synthesize(
        [
            Utterance(speaker, text),
            Utterance(speaker, text, pronunciations=(("reading", "R IY1 D IH0 NG"),)),
        ]
    )

    assert np.array_equal(default_clip, expected_clip)


@for_each_speaker
@pytest.mark.parametrize(
    ("text", "spelling", "expected_phonemes"),
    [
        ("A deep wound.", "wound", "W UW1 N D"),
        ("She read it.", "read", "R EH1 D"),
        ("I can't read.", "read", "R IY1 D"),
    ],
)
def test_a_heteronym_is_spoken_with_the_reading_of_its_context(
    synthesizer, speaker, text, spelling, expected_phonemes
):
    clip, expected_clip = synthesizer.synthesize(
        [
            Utterance(speaker, text),
            Utterance(speaker, text, pronunciations=((spelling, expected_phonemes),)),
        ]
    )

    assert np.array_equal(clip, expected_clip)


@for_each_speaker
def test_the_heteronyms_of_other_lines_in_the_batch_change_no_clip(synthesizer, speaker):
    utterance = Utterance(speaker, "She wound it up.")
    other_utterance = Utterance(speaker, " ".join(HETERONYMS))

    (expected_clip,) = synthesizer.synthesize([utterance])
    _, clip = synthesizer.synthesize([other_utterance, utterance])

    assert np.array_equal(clip, expected_clip)


@for_each_speaker
@pytest.mark.parametrize("markup", ['") (quit) ("', "</speak><!--", "\\", "\x00\n", "\U0001f389"])
def test_text_after_markup_is_still_spoken(synthesizer, speaker, markup):
    sentence_sec, marked_up_sec = measure_utterances(
        synthesizer, Utterance(speaker, SENTENCE), Utterance(speaker, f"Hello {markup} {SENTENCE}")
    )

    assert marked_up_sec > sentence_sec + 0.2


@for_each_speaker
def test_the_longest_learner_text_is_spoken_to_its_end(synthesizer, speaker):
    sentence_sec, long_sec = measure_utterances(
        synthesizer, Utterance(speaker, SENTENCE), Utterance(speaker, f"{SENTENCE} " * 14)
    )

    assert long_sec > 12 * sentence_sec


@for_each_speaker
def test_unspeakable_text_gives_an_empty_clip(synthesizer, speaker):
    assert measure_utterances(synthesizer, Utterance(speaker, "\u4f60\u597d \U0001f389")) == [0]


@for_each_speaker
def test_a_clip_starts_and_ends_at_zero_so_that_it_cannot_click(synthesizer, speaker):
    (clip,) = synthesizer.synthesize([Utterance(speaker, SENTENCE)])

    assert (clip[0], clip[-1]) == (0, 0)


def test_flite_can_be_the_second_voice():
    synthesizer = create_speech_synthesizer(SpeechSettings(second_voice="flite:slt"))

    assert measure_utterances(synthesizer, Utterance("second", SENTENCE))[0] > 1


def test_a_missing_engine_is_named(synthesizer, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    with pytest.raises(SpeechError, match="festival is not installed"):
        synthesizer.synthesize([Utterance("second", SENTENCE)])


def test_the_pronunciation_clip_uses_the_given_phonemes(synthesizer):
    durations = []
    for phonemes in (None, LONG_PHONEMES):
        with av.open(io.BytesIO(render_pronunciation(synthesizer, "cat", phonemes))) as container:
            durations.append(container.duration / av.time_base)

    assert durations[1] > durations[0] + 0.4
