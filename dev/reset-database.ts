import { loadEnvironmentFile, prepareDatabase } from './server-process';

loadEnvironmentFile();
prepareDatabase('--reset');
