import { msg } from '@lingui/core/macro';

import CropControls from '~/editor/crop/CropControls';

import PhotoStrip from './PhotoStrip';
import StylePicker from './StylePicker';

export const STYLE_TAB = { id: 'style', title: msg`Style`, icon: 'palette-swatch-outline', content: <StylePicker /> };
export const PHOTOS_TAB = { id: 'photos', title: msg`Photo`, icon: 'image-outline', content: <PhotoStrip /> };
export const CROP_TAB = { id: 'crop', title: msg`Crop`, icon: 'crop', content: <CropControls />, shouldFitContent: true };
