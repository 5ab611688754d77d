import { StyleSheet, View } from 'react-native';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import AppIconButton from '~/components/controls/AppIconButton';
import SegmentedControl from '~/components/controls/SegmentedControl';
import { useIsKeyboardVisible } from '~/components/layout/useIsKeyboardVisible';
import ChoiceControl from '~/editor/controls/ChoiceControl';
import TextControl from '~/editor/controls/TextControl';
import { useEditor, useEditorState, useParam } from '~/editor/session/editorContext';
import { SPACING } from '~/global/theme';

import { SIGNATURE_FONTS } from './signatureOptions';
import SignaturePad from './SignaturePad';
import { hasSignature } from './signatureShape';

const MODES = [
    { id: 'drawn', title: msg({ message: 'Draw', context: 'signature' }), icon: 'draw' },
    { id: 'typed', title: msg({ message: 'Type', context: 'signature' }), icon: 'keyboard-outline' },
];

function ModeBar({ signatureMode }) {
    const { t } = useLingui();
    const { session } = useEditor();
    const isSigned = useEditorState(state => hasSignature(state.params));

    return (
        <View style={styles.modeBar}>
            <SegmentedControl
                label={t`How to sign`}
                options={MODES}
                selectedId={signatureMode}
                onSelect={id => session.updateParams({ signatureMode: id })}
                style={styles.modes}
            />
            <AppIconButton
                icon="eraser"
                label={t`Clear signature`}
                isDisabled={!isSigned}
                onPress={() => session.updateParams(signatureMode === 'drawn' ? { strokes: [] } : { signatureText: '' })}
            />
        </View>
    );
}

/** Takes a signature from the pad or from the keyboard. Switching between them keeps both. */
export default function SignatureInput() {
    const { t } = useLingui();
    const signatureMode = useParam('signatureMode');
    // The keyboard shortens the panel, which then has room for the field and the lettering only.
    const isKeyboardVisible = useIsKeyboardVisible();

    return (
        <>
            {!isKeyboardVisible && <ModeBar signatureMode={signatureMode} />}
            {signatureMode === 'drawn' ? (
                <SignaturePad />
            ) : (
                <View style={styles.typing}>
                    <TextControl
                        name="signatureText"
                        placeholder={t`Your name`}
                        autoCapitalize="words"
                        autoCorrect={false}
                    />
                    <ChoiceControl name="fontId" label={t`Lettering`} options={SIGNATURE_FONTS} />
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    modeBar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginVertical: SPACING.xs },
    modes: { flex: 1 },
    typing: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs },
});
