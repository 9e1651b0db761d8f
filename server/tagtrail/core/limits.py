"""Input limits of the API. The app's forms enforce the same values."""

MAX_TEXT_LENGTH = 200
MAX_ADDRESS_LENGTH = 500
MAX_NOTES_LENGTH = 10_000
MAX_TAG_LENGTH = 64
MAX_CAPACITY = 9999
MAX_IDEMPOTENCY_KEY_LENGTH = 128
MAX_BATCH_SIZE = 100
MAX_JSON_BYTES = 2 * 1024 * 1024
MAX_JSON_DEPTH = 16
# A full batch has about 4,000 outside its text.
MAX_JSON_DELIMITER_COUNT = 100_000
MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
# Pillow allocates per row, so a very tall image takes more memory than its pixel count implies.
MAX_PHOTO_SIDE = 65_535
# Allows for the multipart headers and the text fields.
MAX_PHOTO_REQUEST_BYTES = MAX_PHOTO_BYTES + 16 * 1024
# The /changes cursor grows by 13 characters per incident.
MAX_URL_LENGTH = 32 * 1024
MAX_HEADER_BYTES = 32 * 1024
# Wide enough for a wrong device clock, and narrow enough that no date arithmetic or time zone overflows.
MIN_TIMESTAMP_YEAR = 1900
MAX_TIMESTAMP_YEAR = 2999
