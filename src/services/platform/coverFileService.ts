import { Directory, File, Paths } from 'expo-file-system';

import type { CoverFileService } from '../../types/services';

export const createCoverFileService = (): CoverFileService => {
    const directory = new Directory(Paths.document, 'covers');

    const findFile = (fileName: string): File | null => {
        const file = new File(directory, fileName);
        return file.exists ? file : null;
    };

    return {
        getUri: (fileName) => findFile(fileName)?.uri ?? null,
        listFileNames: async () =>
            directory.exists ? directory.list().map(({ name }) => name) : [],
        openFile: async (fileName) => findFile(fileName),
        async writeFile(fileName, bytes) {
            directory.create({ idempotent: true });
            // The move is atomic, so an interrupted write leaves no truncated cover.
            const temporaryFile = new File(directory, `${fileName}.partial`);
            await temporaryFile.write(bytes);
            await temporaryFile.move(new File(directory, fileName), { overwrite: true });
        },
        deleteFile: async (fileName) => findFile(fileName)?.delete(),
    };
};
