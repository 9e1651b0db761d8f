"""The production settings with a fast password hasher, for tests that sign in many phones."""

from config.settings import *  # noqa: F403

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
