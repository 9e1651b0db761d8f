import { runServerTool } from "../dev/launcher/processes.mjs";
import { DEV_PYTHON_DIRECTORY } from "./python.mjs";

// Ruff sorts imports through the lint rule set "I", not in its formatter.
runServerTool("ruff", ["check", "--select", "I", "--fix", ".", DEV_PYTHON_DIRECTORY]);
runServerTool("ruff", ["format", ".", DEV_PYTHON_DIRECTORY]);
