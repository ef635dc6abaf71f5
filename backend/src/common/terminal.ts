/** Where the server speaks to its operator. Tests listen in. */
export class Terminal {
  print(line: string): void {
    process.stdout.write(`${line}\n`);
  }
}
