import { createButton, createElement } from '../createElement';
import { formatMessage, MESSAGES } from '../messages';
import { createTextContent } from './letterText';

// A masked input also turns input methods off, so a Chinese password can be typed only while it is shown.
function createVisibilityButton(input) {
    function toggleVisibility({ target }) {
        const isMasked = input.type === 'password';
        input.type = isMasked ? 'text' : 'password';
        target.textContent = isMasked ? MESSAGES.hidePassword : MESSAGES.showPassword;
        input.focus();
    }
    return createButton({ class: 'round-button' }, toggleVisibility, [MESSAGES.showPassword]);
}

/** Returns a form that awaits `onSubmit(password)`. It reports 'wrong-password' itself, and other errors to `onError`. */
export function createPasswordForm(passwordHint, { onSubmit, onError }) {
    // A spelling service would receive the password while it is shown.
    const input = createElement('input', {
        id: 'password',
        type: 'password',
        autocomplete: 'off',
        autocapitalize: 'off',
        autocorrect: 'off',
        spellcheck: false,
        required: '',
    });
    const errorText = createElement('p', { role: 'alert' });
    const submitButton = createElement('button', { type: 'submit', class: 'text-button' }, [MESSAGES.unlock]);
    const form = createElement('form', {}, [
        createElement('label', { for: 'password' }, [MESSAGES.passwordLabel]),
        createElement(
            'p',
            { translate: 'no' },
            passwordHint ? createTextContent(formatMessage(MESSAGES.passwordHint, { hint: passwordHint })) : [],
        ),
        createElement('div', { class: 'field' }, [input, createVisibilityButton(input)]),
        errorText,
        submitButton,
    ]);

    function setIsPending(isPending) {
        submitButton.disabled = isPending;
        submitButton.textContent = isPending ? MESSAGES.unlocking : MESSAGES.unlock;
    }

    function handleError(error) {
        if (error.code === 'wrong-password') {
            setIsPending(false);
            errorText.textContent = MESSAGES.wrongPassword;
            input.select();
        } else {
            onError(error);
        }
    }

    form.addEventListener('submit', event => {
        event.preventDefault();
        setIsPending(true);
        errorText.textContent = '';
        onSubmit(input.value).catch(handleError);
    });
    return form;
}
