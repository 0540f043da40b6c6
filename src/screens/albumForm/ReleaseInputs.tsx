import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FORMAT_OPTIONS, SectionLabel, SegmentedControl } from '../../components';
import { useAlbumFormContext } from './albumFormContext';
import { AlbumInput, AlbumSuggestions } from './AlbumInput';
import { FieldRow } from './FieldRow';

export const MainInputs = (): ReactElement => {
    const { value: format, onChange } = useController({
        control: useAlbumFormContext().control,
        name: 'format',
    }).field;
    return (
        <>
            <AlbumInput name="artist" label="Artist" autoCapitalize="words" autoCorrect={false} />
            <AlbumInput name="title" label="Title" autoCapitalize="words" autoCorrect={false} />
            <SegmentedControl
                label="Format"
                options={FORMAT_OPTIONS}
                value={format}
                onChange={onChange}
            />
            <FieldRow>
                <AlbumInput name="releaseYear" label="Year" inputMode="numeric" />
                <AlbumInput name="genre" label="Genre" autoCapitalize="words" />
            </FieldRow>
            <AlbumSuggestions name="genre" />
        </>
    );
};

export const PressingInputs = (): ReactElement => (
    <>
        <SectionLabel title="Pressing" />
        <AlbumInput name="label" label="Label" autoCapitalize="words" autoCorrect={false} />
        <FieldRow>
            <AlbumInput
                name="catalogNumber"
                label="Catalog number"
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <AlbumInput name="country" label="Country" autoCapitalize="words" />
        </FieldRow>
        <AlbumInput name="edition" label="Edition" autoCorrect={false} />
        <AlbumInput
            name="barcode"
            label="Barcode"
            inputMode="numeric"
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
        />
    </>
);
