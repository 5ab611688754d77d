import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';

// The backup rules in config/androidResources name this directory too.
export const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;
export const WORKING_DIRECTORY = `${CachesDirectoryPath}/working`;
export const PICKED_DIRECTORY = `${CachesDirectoryPath}/picked`;
export const NAMED_COPY_DIRECTORY = `${CachesDirectoryPath}/named`;
// expo-print writes here.
export const PRINT_DIRECTORY = `${CachesDirectoryPath}/Print`;

/** Directories that hold copies of the user's files. All but the first two belong to libraries. */
export const TEMPORARY_COPY_DIRECTORIES = [
    PICKED_DIRECTORY,
    NAMED_COPY_DIRECTORY,
    PRINT_DIRECTORY,
    `${CachesDirectoryPath}/ImageManipulator`,
    `${CachesDirectoryPath}/DocumentPicker`,
    `${CachesDirectoryPath}/thumbnails`,
];
