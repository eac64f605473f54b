import type { Command } from 'commander';

export function addRetailerCommands(_ingest: Command): void {}
