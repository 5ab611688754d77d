import { useMemo } from 'react';

import OptionSwitch from '~/components/controls/OptionSwitch';
import Notice from '~/components/status/Notice';
import { listLowResolutionPhotos, MIN_SHARP_DPI } from '~/graphics/formats/printResolution';
import { BLEED_MM } from '~/graphics/formats/printShop';

function describeLowResolution([{ dpi, pageIndex }, ...otherPhotos]) {
    return otherPhotos.length === 0
        ? `A photo on page ${pageIndex + 1} will print at ${dpi} dpi. Below ${MIN_SHARP_DPI} dpi it can look blurred, so try a larger photo or less zoom.`
        : `${otherPhotos.length + 1} photos will print below ${MIN_SHARP_DPI} dpi and can look blurred. The lowest is on page ${pageIndex + 1}, at ${dpi} dpi.`;
}

/** The print-shop switch of a PDF `artwork`, and a notice of photos that will print blurred. `onChange` gets parameters. */
export default function PrintOptions({ artwork, onChange }) {
    const lowResolutionPhotos = useMemo(() => listLowResolutionPhotos(artwork), [artwork]);

    return (
        <>
            <OptionSwitch
                icon="crop-free"
                label="For a print shop"
                description={`Adds ${BLEED_MM} mm of bleed and crop marks.`}
                isOn={Boolean(artwork.params.isPrintShop)}
                onChange={isPrintShop => onChange({ isPrintShop })}
            />
            {lowResolutionPhotos.length > 0 && (
                <Notice icon="alert-outline" message={describeLowResolution(lowResolutionPhotos)} />
            )}
        </>
    );
}
