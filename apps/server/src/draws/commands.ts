import type { Command } from 'commander';

export function addDrawCommands(_program: Command, _ingest: Command): void {}
