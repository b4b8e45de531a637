"""Reading of submitted forms."""

import re
from typing import Annotated

from fastapi import Depends, Request
from starlette.datastructures import ImmutableMultiDict, UploadFile

from sotto.media.storage import report_full_disk

FormText = ImmutableMultiDict[str, str]

# WTForms converts parts of a name to list indices, and fails on long or non-ASCII numbers.
FIELD_NAME = re.compile(r"[ -~]{1,200}")
# Control characters other than tab and line feed, and surrogates, which UTF-8 cannot encode.
# Removing the carriage return also makes a line break count as one character.
UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]")


async def read_form_text(request: Request) -> FormText:
    """Return the text fields, so that no WTForms field is ever handed a file."""
    # The parser spools a large upload to the temporary directory.
    with report_full_disk():
        form_data = await request.form(max_files=1)
    return FormText(
        [
            (name, UNSTORABLE_CHARACTERS.sub("", value))
            for name, value in form_data.multi_items()
            if isinstance(value, str) and FIELD_NAME.fullmatch(name)
        ]
    )


async def read_uploaded_file(request: Request) -> UploadFile | None:
    """Return the upload of the input named "file", or None if no file was chosen."""
    upload = (await request.form(max_files=1)).get("file")
    return upload if isinstance(upload, UploadFile) and upload.filename else None


FormDependency = Annotated[FormText, Depends(read_form_text)]
UploadDependency = Annotated[UploadFile | None, Depends(read_uploaded_file)]
