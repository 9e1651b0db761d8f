import secrets

# The tests that use these values connect to none of the services.
REQUIRED_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_hex(32),
    "ALLOWED_HOSTS": "tagtrail.example",
    "PUBLIC_URL": "https://tagtrail.example",
    "DATABASE_URL": "postgres://database.invalid/tagtrail",
    "REDIS_URL": "redis://redis.invalid/0",
    "EMAIL_URL": "smtp+tls://relay.invalid:587",
    "DEFAULT_FROM_EMAIL": "Tagtrail <no-reply@tagtrail.example>",
    "MEDIA_ROOT": "/var/lib/tagtrail/media",
}
