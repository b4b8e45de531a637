"""Reads a label PDF as a visitor's camera and eyes would.

`python -m tests.labels.printed_pages < labels.pdf` prints each QR payload, for the browser tests.
"""

import sys

import cv2
import numpy
from pypdfium2 import PdfDocument

from sotto.labels.pdf import LABELS_PER_SHEET

RENDER_SCALE = 2


def decode_qr_codes(pdf):
    """Return the payloads in the order in which they are printed."""
    detector = cv2.QRCodeDetectorAruco()
    payloads = []
    for page in PdfDocument(pdf):
        image = page.render(scale=RENDER_SCALE).to_numpy()
        for label_image in numpy.array_split(image, LABELS_PER_SHEET):
            payloads.append(detector.detectAndDecode(label_image)[0])
    return [payload for payload in payloads if payload]


def extract_text(pdf):
    page_texts = (page.get_textpage().get_text_range() for page in PdfDocument(pdf))
    return " ".join(" ".join(page_texts).split())


if __name__ == "__main__":
    print(*decode_qr_codes(sys.stdin.buffer.read()), sep="\n")
