"""Runs the server as deployed: without dev/, the tests and the packages of the dev dependency group."""

import shutil
import subprocess
import sys
import tomllib
from importlib.metadata import distributions

import pytest
from django.conf import settings

from config.tests.production_environment import REQUIRED_ENVIRONMENT
from tagtrail.accounts.models import User
from tagtrail.organisations.models import Organisation

ENVIRONMENT_WITHOUT_SECRET = {name: value for name, value in REQUIRED_ENVIRONMENT.items() if name != "SECRET_KEY"}
IMPORT_ALL_MODULES = """
import importlib, pkgutil, config.asgi, config.celery, tagtrail
for module in pkgutil.walk_packages(tagtrail.__path__, "tagtrail."):
    importlib.import_module(module.name)
"""


@pytest.fixture(scope="module")
def run_python(tmp_path_factory):
    server_directory = tmp_path_factory.mktemp("release") / "server"
    ignored_names = shutil.ignore_patterns(".*", "media", "tests", "conftest.py")
    shutil.copytree(settings.BASE_DIR, server_directory, ignore=ignored_names)
    package_directory = tmp_path_factory.mktemp("packages")
    link_main_packages(package_directory)

    # -S omits the virtual environment's site-packages.
    return lambda *arguments, environment=REQUIRED_ENVIRONMENT: subprocess.run(  # noqa: S603
        [sys.executable, "-S", *arguments],
        cwd=server_directory,
        env=environment | {"PYTHONPATH": str(package_directory)},
        capture_output=True,
        text=True,
        timeout=120,
    )


def link_main_packages(package_directory):
    locked_packages = tomllib.loads((settings.BASE_DIR / "poetry.lock").read_text())["package"]
    top_level_paths = {
        distribution.locate_file(file.parts[0])
        for package in locked_packages
        if "main" in package["groups"]
        for distribution in distributions(name=package["name"])
        for file in distribution.files
        if file.parts[0] != ".."
    }
    for path in top_level_paths:
        (package_directory / path.name).symlink_to(path)


def test_deployment_check_is_clean(run_python):
    result = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.stdout, result.stderr) == ("System check identified no issues (0 silenced).\n", "")


def test_every_module_imports_without_dev_packages(run_python):
    result = run_python("-c", IMPORT_ALL_MODULES)

    assert result.returncode == 0, result.stderr
    assert "ModuleNotFoundError" in run_python("-c", "import pytest").stderr


@pytest.mark.parametrize(
    "command",
    [
        "manage.py migrate",
        "manage.py create_organisation",
        "-m uvicorn config.asgi:application --port 0",
        "-m celery --app config worker",
        "-m celery --app config beat",
    ],
)
def test_missing_secret_stops_start_with_its_name(run_python, command):
    result = run_python(*command.split(), environment=ENVIRONMENT_WITHOUT_SECRET)

    assert result.returncode != 0
    assert "Set the SECRET_KEY environment variable." in result.stderr


def test_missing_secret_stops_parent_of_uvicorn_workers(run_python):
    arguments = ["-m", "uvicorn", "config.asgi:application", "--port=0", "--workers=2"]

    result = run_python(*arguments, environment=ENVIRONMENT_WITHOUT_SECRET)

    assert "Set the SECRET_KEY environment variable." in result.stderr
    assert "Stopping parent process" in result.stderr


def test_migrations_create_no_account(db):
    assert (User.objects.count(), Organisation.objects.count()) == (0, 0)
