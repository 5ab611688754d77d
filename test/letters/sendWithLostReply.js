import { AppError } from '~/errors/AppError';
import { sendLetter } from '~/store/actions/letterDelivery';

/** Runs a send whose upload the server stores and whose reply is lost. Resolves with the letter's `pendingSend`. */
export async function sendWithLostReply({ dispatch, listLetters, services: { sharedLetters } }, sendArguments) {
    const { createSharedLetter } = sharedLetters;
    sharedLetters.createSharedLetter = async (...args) => {
        sharedLetters.createSharedLetter = createSharedLetter;
        await createSharedLetter(...args);
        throw new AppError('offline', 'the reply was lost');
    };

    await expect(dispatch(sendLetter(sendArguments))).rejects.toMatchObject({ code: 'offline' });
    return listLetters().find(({ id }) => id === sendArguments.letterId).pendingSend;
}
