import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import OptionSwitch from '~/components/controls/OptionSwitch';
import Notice from '~/components/status/Notice';
import { listLowResolutionPhotos, MIN_SHARP_DPI } from '~/graphics/formats/printResolution';
import { BLEED_MM } from '~/graphics/formats/printShop';

function describePhotos(photos) {
    const [{ dpi, pageIndex }] = photos;
    const [photoCount, pageNumber] = [photos.length, pageIndex + 1];
    return photoCount === 1
        ? msg`A photo on page ${pageNumber} will print at ${dpi} dpi. Below ${MIN_SHARP_DPI} dpi it can look blurred, so try a larger photo or less zoom.`
        : msg`${photoCount} photos will print below ${MIN_SHARP_DPI} dpi and can look blurred. The lowest is on page ${pageNumber}, at ${dpi} dpi.`;
}

function describeFiles(fileNumbers) {
    const photoNumbers = fileNumbers.join(', ');
    return fileNumbers.length === 1
        ? msg`Photo ${photoNumbers} will print below ${MIN_SHARP_DPI} dpi and can look blurred.`
        : msg`Photos ${photoNumbers} will print below ${MIN_SHARP_DPI} dpi and can look blurred.`;
}

function findResolutionMessage(artworks) {
    const photosByFile = artworks.map(listLowResolutionPhotos);
    const fileNumbers = photosByFile.flatMap((photos, index) => (photos.length > 0 ? [index + 1] : []));
    if (fileNumbers.length === 0) {
        return null;
    }
    return artworks.length === 1 ? describePhotos(photosByFile[0]) : describeFiles(fileNumbers);
}

/**
 * The print-shop switch of a PDF `artwork`, and a notice of the photos in `batchArtworks` that will print blurred.
 * `onChange` receives the changed parameters.
 */
export default function PrintOptions({ artwork, batchArtworks = [artwork], onChange }) {
    const { t } = useLingui();
    const resolutionMessage = findResolutionMessage(batchArtworks);

    return (
        <>
            <OptionSwitch
                icon="crop-free"
                label={t`For a print shop`}
                description={t`Adds ${BLEED_MM} mm of bleed and crop marks.`}
                isOn={Boolean(artwork.params.isPrintShop)}
                onChange={isPrintShop => onChange({ isPrintShop })}
            />
            {resolutionMessage && <Notice icon="alert-outline" message={t(resolutionMessage)} />}
        </>
    );
}
