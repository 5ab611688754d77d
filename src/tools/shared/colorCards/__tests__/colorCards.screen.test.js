import { screen, waitFor } from '@testing-library/react-native';

import { SOLAR_TERMS } from '~/color/solarTermPalettes';
import { getSolarTermIndex } from '~/color/solarTerms';
import { formatIsoDate } from '~/global/dates';
import { colorRelationshipTool } from '~/tools/colorRelationship';
import { paletteCardTool } from '~/tools/paletteCard';
import { solarTermColorsTool } from '~/tools/solarTermColors';

import {
    choosePhotos,
    dragOnCanvas,
    getEditorState,
    openTab,
    openTool,
    tapCanvas,
} from '../../../../../test/editor/editorActions';
import { createSolidPhoto, createTestPhoto } from '../../../../../test/pixels/photoFactories';
import { pressControl } from '../../../../../test/renderApp';

function createTealAndRedPhoto() {
    return createTestPhoto({ width: 96, height: 64, getColor: x => (x < 48 ? [0, 128, 128] : [255, 0, 0]) });
}

describe('Palette Card', () => {
    test("a tap copies the chosen colour's name, hex or RGB value", async () => {
        const { user, services } = await openTool(paletteCardTool, { photos: [createTealAndRedPhoto()] });
        await openTab(user, 'Values');
        await pressControl(user, 'Teal', 'radio');

        for (const label of [/^Copy Name/, /^Copy Hex/, /^Copy RGB/]) {
            await pressControl(user, label);
        }

        expect(services.clipboard.copiedTexts).toEqual(['Teal', '#008080', '0, 128, 128']);
    });

    test('the eyedropper replaces the selected swatch with the colour that a flipped photo shows', async () => {
        const { user } = await openTool(paletteCardTool, { photos: [createTealAndRedPhoto()] });
        await openTab(user, 'Crop');
        await pressControl(user, 'Flip');
        await openTab(user, 'Pick');
        await pressControl(user, 'Teal', 'radio');

        await tapCanvas({ x: 0.25, y: 0.2 });

        expect(getEditorState().params.pickedColors.hexesByIndex).toEqual({ 1: '#FF0000' });
    });
});

describe('Colour Relationship', () => {
    const TEAL_POINT = { x: 0.25, y: 0.2 };
    const RED_POINT = { x: 0.75, y: 0.2 };
    const POINT_BELOW_PHOTO = { x: 0.25, y: 0.9 };

    async function openWithPhoto() {
        const { user } = await openTool(colorRelationshipTool, {
            photos: [createTealAndRedPhoto(), createSolidPhoto({ color: 'blue' })],
        });
        await pressControl(user, 'Pick from a photo');
        await choosePhotos(user, 1);
        await openTab(user, 'Hex');
        return user;
    }

    async function typeHexValue(text) {
        const { user } = await openTool(colorRelationshipTool);
        await openTab(user, 'Hex');
        await user.clear(screen.getByLabelText('Hex value'));
        await user.type(screen.getByLabelText('Hex value'), text);
        return user;
    }

    test('a tap on the photo picks the colour under it', async () => {
        await openWithPhoto();

        await tapCanvas(TEAL_POINT);

        expect(screen.getByLabelText('Hex value')).toHaveDisplayValue('#008080');
    });

    test('a drag that leaves the photo picks the colour at its edge', async () => {
        await openWithPhoto();

        await dragOnCanvas(RED_POINT, RED_POINT, POINT_BELOW_PHOTO);

        expect(screen.getByLabelText('Hex value')).toHaveDisplayValue('#008080');
    });

    test('a tap outside the photo picks nothing', async () => {
        await openWithPhoto();

        await tapCanvas(POINT_BELOW_PHOTO);

        expect(getEditorState().undoStack).toHaveLength(1);
    });

    test('a colour from the photo is recomputed when the photo is replaced', async () => {
        const user = await openWithPhoto();
        await tapCanvas(TEAL_POINT);
        await openTab(user, 'Photo');
        await pressControl(user, 'Replace');

        await user.press((await screen.findAllByLabelText(/^Library photo/))[1]);

        await waitFor(() => expect(getEditorState().params.pickedHex).toBe('#0000FF'));
    });

    test('a value typed in lower case without a hash becomes the base colour', async () => {
        await typeHexValue('1e5ac8');

        expect(getEditorState().params.pickedHex).toBe('#1E5AC8');
    });

    test('an invalid value shows an error and keeps the colour', async () => {
        await typeHexValue('#123x');

        expect(screen.getByText(/^Use 3 or 6/)).toBeOnTheScreen();
        expect(getEditorState().params.pickedHex).toBe('#C0432F');
    });

    test('one Undo restores the value from before typing', async () => {
        const user = await typeHexValue('1e5ac8');

        await pressControl(user, 'Undo');

        expect(screen.getByLabelText('Hex value')).toHaveDisplayValue('#C0432F');
    });
});

describe('Solar-Term Colours', () => {
    test("opens on today's term, which is marked as now", async () => {
        const { englishName } = SOLAR_TERMS[getSolarTermIndex(formatIsoDate(new Date()))];

        await openTool(solarTermColorsTool);

        expect(screen.getByLabelText(`${englishName}, now`)).toBeChecked();
    });

    test('a colour of the chosen term can be copied', async () => {
        const { user, services } = await openTool(solarTermColorsTool);

        await pressControl(user, /^Cold Dew/, 'radio');
        await openTab(user, 'Values');
        await pressControl(user, 'Maple Red', 'radio');
        await pressControl(user, /^Copy Hex/);

        expect(services.clipboard.copiedTexts).toEqual(['#C43C28']);
    });
});
