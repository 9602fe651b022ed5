import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '..');
export const NODE_MODULES_DIRECTORY = path.resolve(APP_DIRECTORY, '../../node_modules');
