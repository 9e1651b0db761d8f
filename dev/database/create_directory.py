"""Creates organisations and users. The only argument is a JSON object with `organisations` and `accounts`."""

import json
import sys

import django

if __name__ == "__main__":
    # Models can be imported only after django.setup().
    django.setup()

    from demo_directory import create_organisations, create_users

    directory = json.loads(sys.argv[1])
    create_organisations(directory["organisations"])
    create_users(directory["accounts"])
