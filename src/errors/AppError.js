/** An expected failure. `code` selects the text that the user sees; `message` is for programmers. */
export class AppError extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = 'AppError';
        this.code = code;
    }
}
