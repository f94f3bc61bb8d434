"""Checks the audio of one lesson that `earword render-lesson` makes with the real engines."""

import json

import av
import av.filter
import numpy as np
import pytest
from pydantic import TypeAdapter
from typer.testing import CliRunner

from earword.cli import app
from earword.lessons.rendering import render_lesson
from earword.lessons.transcript import LessonLine
from earword.speech.synthesizer import SAMPLE_RATE
from tests.lessons.script.script_factories import FakeTimedSynthesizer, build_thin_word

THIN_WORDS = [build_thin_word(headword) for headword in ("candid", "thrive", "leverage")]


def run_render_lesson(output_directory, *words, target_minutes=5):
    options = ["--target-minutes", str(target_minutes), "--output-directory", str(output_directory)]
    return CliRunner().invoke(app, ["render-lesson", *options, *words])


@pytest.fixture(scope="module")
def audio_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("lesson") / "output"
    result = run_render_lesson(directory, "resilient", "candid", "leverage", "came across")
    assert result.exit_code == 0, result.output
    return directory / "lesson.m4a"


@pytest.fixture(scope="module")
def transcript(audio_path):
    return TypeAdapter(list[LessonLine]).validate_json(
        audio_path.with_name("transcript.json").read_bytes()
    )


@pytest.fixture(scope="module")
def samples(audio_path):
    with av.open(str(audio_path)) as container:
        return np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])


def measure_integrated_loudness(samples):
    graph = av.filter.Graph()
    graph.link_nodes(
        graph.add("abuffer", f"sample_rate={SAMPLE_RATE}:sample_fmt=flt:channel_layout=mono"),
        graph.add("ebur128", "metadata=1"),
        graph.add("abuffersink"),
    ).configure()
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="flt", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    graph.push(frame)
    frames = [graph.pull() for _ in range(len(samples) * 10 // SAMPLE_RATE)]
    return float(frames[-1].metadata["lavfi.r128.I"])


def test_the_audio_is_mono_aac(audio_path):
    with av.open(str(audio_path)) as container:
        codec_context = container.streams.audio[0].codec_context

        assert (codec_context.name, codec_context.layout.name) == ("aac", "mono")


def test_the_index_precedes_the_audio_data(audio_path):
    content = audio_path.read_bytes()

    assert content.index(b"moov") < content.index(b"mdat")


def test_the_duration_is_within_5_percent_of_the_target(samples):
    assert len(samples) / SAMPLE_RATE == pytest.approx(300, rel=0.05)


def test_the_size_is_at_most_a_third_of_a_megabyte_per_minute(audio_path, samples):
    assert audio_path.stat().st_size / (len(samples) / SAMPLE_RATE / 60) <= 330_000


def test_the_loudness_is_minus_16_lufs(samples):
    assert measure_integrated_loudness(samples) == pytest.approx(-16, abs=1)


def test_no_sample_clips(samples):
    assert np.abs(samples).max() < 0.99


def test_each_line_starts_within_50_ms_of_its_time(samples, transcript):
    tolerance = SAMPLE_RATE * 50 // 1000
    for line in transcript[1:]:
        index = round(line.start_sec * SAMPLE_RATE)
        peak_before = np.abs(samples[index - 2 * tolerance : index - tolerance]).max()
        peak_after = np.abs(samples[index : index + tolerance]).max()
        assert peak_before < 0.002 < peak_after, line


def test_a_soft_chime_precedes_each_later_chapter(samples, transcript):
    for line in transcript[1:]:
        if line.line_type == "chapter":
            end_index = round((line.start_sec - 0.3) * SAMPLE_RATE)
            assert 0.02 < np.abs(samples[end_index - SAMPLE_RATE // 2 : end_index]).max() < 0.2


def test_the_transcript_has_the_keys_of_the_api(audio_path):
    lines = json.loads(audio_path.with_name("transcript.json").read_bytes())

    assert set(lines[0]) == {"startSec", "text", "wordId", "lineType"}


def test_an_inflected_word_is_taught_as_its_headword(transcript):
    assert "Come across" in [line.text for line in transcript if line.line_type == "word"]


def test_an_unknown_word_is_reported_with_suggestions(tmp_path):
    result = run_render_lesson(tmp_path, "candd", "thrive", "leverage")

    assert result.exit_code == 1
    assert "No entry for 'candd'. Did you mean: candid" in result.output


def test_two_forms_of_one_word_count_once(tmp_path):
    result = run_render_lesson(tmp_path, "thrive", "thrives", "candid")

    assert result.exit_code == 2
    assert "got 2" in result.output


def test_an_unsupported_target_is_rejected(tmp_path):
    result = run_render_lesson(tmp_path, "thrive", "leverage", "candid", target_minutes=7)

    assert result.exit_code == 2
    assert "got 7" in result.output


@pytest.mark.parametrize("file_name", ["lesson.m4a", "transcript.json"])
def test_an_unwritable_output_is_reported_before_rendering(tmp_path, monkeypatch, file_name):
    monkeypatch.delattr("earword.lessons.rendering.render_lesson")
    (tmp_path / file_name).mkdir()

    result = run_render_lesson(tmp_path, "thrive", "leverage", "candid")

    assert result.exit_code == 1
    assert file_name in result.stderr


def test_an_unknown_voice_is_reported(tmp_path, monkeypatch):
    monkeypatch.setenv("EARWORD_SECOND_VOICE", "flite:unknown")

    result = run_render_lesson(tmp_path, "thrive", "leverage", "candid")

    assert result.exit_code == 1
    assert "flite:unknown" in result.stderr


def test_progress_rises_and_stays_below_100_percent(tmp_path):
    percentages = []

    render_lesson(THIN_WORDS, 5, 0, FakeTimedSynthesizer(), tmp_path / "a.m4a", percentages.append)

    assert percentages == sorted(percentages)
    assert 0 < percentages[0] < percentages[-1] < 100


def test_rendering_rejects_fewer_than_3_words(tmp_path):
    with pytest.raises(ValueError, match="words must have 3 to 10 items, got 2"):
        render_lesson(THIN_WORDS[:2], 5, 0, FakeTimedSynthesizer(), tmp_path / "a.m4a", print)
