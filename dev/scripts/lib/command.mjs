/** A failure that the developer can fix. runCommand prints its message as one line, without a stack trace. */
export class CommandError extends Error {}

/** Runs a script's `main` function and exits with the code that it returns. */
export async function runCommand(main) {
    try {
        process.exit((await main()) ?? 0);
    } catch (error) {
        const isExpected = error instanceof CommandError || String(error.code).startsWith('ERR_PARSE_ARGS');
        console.error(isExpected ? error.message : error);
        process.exit(1);
    }
}
