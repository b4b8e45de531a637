from sotto.errors import InvalidRequestError


class ImportFileError(InvalidRequestError):
    """The file cannot be imported at all. `message` is shown to staff."""

    code = "import_file_invalid"


class RowError(Exception):
    """One row cannot be imported. The message is shown to staff beside the row number."""
