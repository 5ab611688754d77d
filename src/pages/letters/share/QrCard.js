import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useLingui } from '@lingui/react/macro';
import QRCode from 'react-native-qrcode-svg';

import AddressLabel from '~/components/letters/AddressLabel';
import Paper from '~/components/letters/Paper';
import { getPaperShadow } from '~/components/letters/shadows';
import VectorDrawing from '~/components/letters/VectorDrawing';
import { getRectStyle } from '~/editor/canvas/canvasGeometry';
import { FONT_FAMILIES } from '~/global/fonts';
import { createEnvelopeLayers } from '~/letters/artwork/envelope';

import { getQrCardLayout, getQrCardTheme, QR_CARD_HEADING } from './qrCardLayout';

// The rest of the square is the quiet zone.
const MODULE_AREA_FRACTION = 0.86;

/** The QR code of `link` on a card that stands in the letter's open envelope. */
export default function QrCard({ letter, link, width }) {
    const { t } = useLingui();
    const { envelopeId, paletteId } = letter;
    const layers = useMemo(() => createEnvelopeLayers({ envelopeId, paletteId }), [envelopeId, paletteId]);
    const { height, flap, envelope, card, heading, headingFontSize, code } = getQrCardLayout(width);
    const cardTheme = getQrCardTheme(letter);

    return (
        <View accessible role="img" aria-label={t`QR code of the link`} style={[styles.picture, { width, height }]}>
            <View style={getRectStyle(flap)}>
                <VectorDrawing drawing={layers.openFlap} />
            </View>
            <View style={[getRectStyle(envelope), { boxShadow: getPaperShadow(width) }]}>
                <VectorDrawing drawing={layers.interior} />
            </View>
            <Paper themeIds={{ paletteId: cardTheme.paletteId }} width={card.width} style={getRectStyle(card)} />
            <Text
                allowFontScaling={false}
                style={[getRectStyle(heading), styles.heading, { color: cardTheme.headingColor, fontSize: headingFontSize }]}
            >
                {t(QR_CARD_HEADING)}
            </Text>
            <View style={[getRectStyle(code), styles.code]}>
                <QRCode
                    value={link}
                    size={code.width * MODULE_AREA_FRACTION}
                    color={cardTheme.codeColor}
                    backgroundColor="transparent"
                />
            </View>
            <View style={getRectStyle(envelope)}>
                <VectorDrawing drawing={layers.plainPocket} />
                <AddressLabel letter={letter} width={width} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { alignSelf: 'center' },
    heading: { fontFamily: FONT_FAMILIES.letterItalic, textAlign: 'center' },
    code: { alignItems: 'center', justifyContent: 'center' },
});
