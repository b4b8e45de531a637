MEGABYTE = 1000 * 1000

MAX_FILE_BYTES = 25 * MEGABYTE
MAX_UNPACKED_XLSX_BYTES = 150 * MEGABYTE
MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 200
# A workbook stores a repeated string once, so its size does not bound the text that it yields.
MAX_CHARACTER_COUNT = 30_000_000
# The header is searched for in this many non-empty rows at the top.
HEADER_SEARCH_ROW_COUNT = 20
