import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import AppButton from '~/components/controls/AppButton';
import CodeScanner from '~/components/media/CodeScanner';
import { useServices } from '~/global/ServicesContext';
import { parseLetterLink } from '~/letters/link';
import { ROUTES } from '~/navigation/routes';
import { ticketStubCollection } from '~/store/reducers/collections';
import { parseTypedCode } from '~/tickets/code';
import { verifyTicketCode, verifyTicketPayload } from '~/tickets/verification';

import LinkedRecordLoader from './LinkedRecordLoader';
import ScanResultSheet from './ScanResultSheet';
import TextPromptDialog from './TextPromptDialog';

const CODE_RULE = {
    isValid: typedText => parseTypedCode(typedText) !== null,
    errorMessage: 'Check the code. It is the 12 letters and digits beside the QR code.',
};

export default function ScanAndVerify() {
    const navigation = useNavigation();
    const { crypto, haptics } = useServices();
    const stubs = useSelector(ticketStubCollection.selectAll);
    const [result, setResult] = useState(null);
    const [isTyping, setIsTyping] = useState(false);

    function showResult(nextResult) {
        setIsTyping(false);
        setResult(nextResult);
        if (nextResult.stubId) {
            haptics.playSuccess();
        } else {
            haptics.playError();
        }
    }

    function handleScannedText(text) {
        if (parseLetterLink(text)) {
            navigation.navigate(ROUTES.letterReader, { link: text });
        } else {
            showResult(verifyTicketPayload(crypto, text, stubs));
        }
    }

    return (
        <LinkedRecordLoader collection={ticketStubCollection} itemName="ticket stub">
            <CodeScanner
                hint="Point the camera at a ticket’s QR code."
                isPaused={isTyping || result !== null}
                onCodeScanned={handleScannedText}
            >
                <AppButton mode="tonal" icon="keyboard-outline" label="Type the code" onPress={() => setIsTyping(true)} />
            </CodeScanner>
            {isTyping && (
                <TextPromptDialog
                    title="Type the code"
                    label="Ticket code"
                    submitLabel="Check code"
                    placeholder="ABCD-EFGH-2345"
                    autoCapitalize="characters"
                    autoCorrect={false}
                    rule={CODE_RULE}
                    onSubmit={typedText => showResult(verifyTicketCode(parseTypedCode(typedText), stubs))}
                    onDismiss={() => setIsTyping(false)}
                />
            )}
            {result && <ScanResultSheet key={result.stubId} {...result} onDismiss={() => setResult(null)} />}
        </LinkedRecordLoader>
    );
}
