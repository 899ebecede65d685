import { runTogether, SERVER_COMMANDS } from './processes';

runTogether(SERVER_COMMANDS);
