// Child process of buildContent.ts: runs the stage named in the first argument.
import { STAGES } from '../build/stages';
import { OUTPUT_DIRECTORY } from '../paths';
import { runCommand } from './runCommand';

const stageName = process.argv[2];
const stage = STAGES.find(({ name }) => name === stageName);
if (!stage) throw new Error(`Unknown stage "${stageName}"`);
await runCommand(() => stage.run(OUTPUT_DIRECTORY));
