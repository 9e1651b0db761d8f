import { runServerTool } from "../dev/launcher/processes.mjs";
import { createDatabase, getServerEnvironment } from "../dev/launcher/server.mjs";
import { DEV_PYTHON_DIRECTORY, runManagementCommand } from "./python.mjs";

runServerTool("ruff", ["check", ".", DEV_PYTHON_DIRECTORY]);
runServerTool("ruff", ["format", "--check", ".", DEV_PYTHON_DIRECTORY]);
runServerTool("mypy", ["config", "tagtrail", "manage.py", DEV_PYTHON_DIRECTORY]);
runServerTool("lint-imports", ["--no-logo"]);

// makemigrations reads the migration history from the database.
createDatabase(getServerEnvironment());
runManagementCommand(["makemigrations", "--check", "--dry-run"]);
