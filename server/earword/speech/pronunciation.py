from pathlib import Path
from tempfile import TemporaryDirectory

from earword.speech.encoding import create_silence, encode_m4a
from earword.speech.synthesizer import SpeechSynthesizer, Utterance

# Phones and Bluetooth headsets drop the first samples of playback.
PADDING_SEC = 0.15


def render_pronunciation(
    synthesizer: SpeechSynthesizer, headword: str, phonemes: str | None
) -> bytes:
    """Return an .m4a file in which the second voice says `headword` with `phonemes`."""
    pronunciations = ((headword, phonemes),) if phonemes else ()
    (clip,) = synthesizer.synthesize(
        [Utterance("second", f"{headword}.", pronunciations=pronunciations)]
    )
    padding = create_silence(PADDING_SEC)
    # faststart rewrites the finished file, so the muxer needs a path rather than a buffer.
    with TemporaryDirectory(prefix="earword-speech-") as directory:
        output_path = Path(directory, "pronunciation.m4a")
        encode_m4a([padding, clip, padding], output_path)
        return output_path.read_bytes()
