import OptionSwitch from '~/components/controls/OptionSwitch';
import Notice from '~/components/status/Notice';
import { listLowResolutionPhotos, MIN_SHARP_DPI } from '~/graphics/formats/printResolution';
import { BLEED_MM } from '~/graphics/formats/printShop';

function describePhotos([{ dpi, pageIndex }, ...otherPhotos]) {
    return otherPhotos.length === 0
        ? `A photo on page ${pageIndex + 1} will print at ${dpi} dpi. Below ${MIN_SHARP_DPI} dpi it can look blurred, so try a larger photo or less zoom.`
        : `${otherPhotos.length + 1} photos will print below ${MIN_SHARP_DPI} dpi and can look blurred. The lowest is on page ${pageIndex + 1}, at ${dpi} dpi.`;
}

function describeFiles(fileNumbers) {
    return fileNumbers.length === 1
        ? `Photo ${fileNumbers[0]} will print below ${MIN_SHARP_DPI} dpi and can look blurred.`
        : `Photos ${fileNumbers.join(', ')} will print below ${MIN_SHARP_DPI} dpi and can look blurred.`;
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
    const resolutionMessage = findResolutionMessage(batchArtworks);

    return (
        <>
            <OptionSwitch
                icon="crop-free"
                label="For a print shop"
                description={`Adds ${BLEED_MM} mm of bleed and crop marks.`}
                isOn={Boolean(artwork.params.isPrintShop)}
                onChange={isPrintShop => onChange({ isPrintShop })}
            />
            {resolutionMessage && <Notice icon="alert-outline" message={resolutionMessage} />}
        </>
    );
}
