import { StyleSheet, View } from 'react-native';

import { ENVELOPE_ASPECT_RATIO } from '~/letters/artwork/envelope';

import Envelope from './Envelope';
import PaperPreview from './PaperPreview';

const PAPER_WIDTH_FRACTION = 0.52;
const ENVELOPE_WIDTH_FRACTION = 0.56;

/** A decorative page with its envelope lying across it. It is as high as an Envelope of the same `width`. */
export default function StationerySet({ themeIds, width }) {
    return (
        <View aria-hidden style={{ width, height: width / ENVELOPE_ASPECT_RATIO }}>
            <View style={styles.paper}>
                <PaperPreview themeIds={themeIds} width={width * PAPER_WIDTH_FRACTION} />
            </View>
            <Envelope themeIds={themeIds} width={width * ENVELOPE_WIDTH_FRACTION} style={styles.envelope} />
        </View>
    );
}

const styles = StyleSheet.create({
    paper: { position: 'absolute', transform: [{ rotate: '-5deg' }] },
    envelope: { position: 'absolute', right: 0, bottom: 0, transform: [{ rotate: '4deg' }] },
});
