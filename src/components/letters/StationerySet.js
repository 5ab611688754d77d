import { StyleSheet, View } from 'react-native';

import Envelope from './Envelope';
import PaperPreview from './PaperPreview';

const HEIGHT_FRACTION = 0.72;
const PAPER_WIDTH_FRACTION = 0.52;
const ENVELOPE_WIDTH_FRACTION = 0.56;

/** A decorative page with its envelope lying across it. */
export default function StationerySet({ themeIds, width }) {
    return (
        <View aria-hidden style={{ width, height: width * HEIGHT_FRACTION }}>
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
