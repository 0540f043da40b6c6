import { useRef, type ReactElement, type RefObject } from 'react';

import { IconButton, TextField, type TextFieldProps, type TextInputHandle } from '../../components';
import { MAX_TEXT_LENGTH } from '../../utils/limits';
import type { SearchTerms } from '../../utils/searchTerms';

interface TermFieldProps extends TextFieldProps {
    inputRef: RefObject<TextInputHandle | null>;
    onChangeText: (text: string) => void;
}

const TermField = ({ inputRef, ...fieldProps }: TermFieldProps): ReactElement => {
    const clearText = (): void => {
        fieldProps.onChangeText('');
        inputRef.current?.focus();
    };
    return (
        <TextField
            ref={inputRef}
            autoCorrect={false}
            autoComplete="off"
            maxLength={MAX_TEXT_LENGTH}
            returnKeyType="search"
            trailing={
                !!fieldProps.value && (
                    <IconButton
                        variant="plain"
                        icon="close-circle"
                        label={`Clear ${fieldProps.label.toLowerCase()}`}
                        onPress={clearText}
                    />
                )
            }
            {...fieldProps}
        />
    );
};

interface SearchFieldsProps {
    terms: SearchTerms;
    isCatalogMode: boolean;
    onChange: (changes: Partial<SearchTerms>) => void;
    onSubmit: () => void;
}

export const SearchFields = ({
    terms,
    isCatalogMode,
    onChange,
    onSubmit,
}: SearchFieldsProps): ReactElement => {
    const firstInputRef = useRef<TextInputHandle>(null);
    const titleInputRef = useRef<TextInputHandle>(null);

    if (isCatalogMode) {
        return (
            <TermField
                key="catalogNumber"
                inputRef={firstInputRef}
                label="Catalog number"
                placeholder="As on the spine or the label"
                value={terms.catalogNumber}
                autoFocus={!terms.catalogNumber}
                autoCapitalize="characters"
                onChangeText={(catalogNumber) => onChange({ catalogNumber })}
                onSubmitEditing={onSubmit}
            />
        );
    }
    return (
        <>
            <TermField
                inputRef={firstInputRef}
                label="Artist"
                placeholder="Band or musician"
                value={terms.artist}
                autoFocus={!terms.artist && !terms.title}
                autoCapitalize="words"
                returnKeyType="next"
                submitBehavior="submit"
                onChangeText={(artist) => onChange({ artist })}
                onSubmitEditing={() => titleInputRef.current?.focus()}
            />
            <TermField
                inputRef={titleInputRef}
                label="Title"
                placeholder="Album name"
                value={terms.title}
                autoCapitalize="words"
                onChangeText={(title) => onChange({ title })}
                onSubmitEditing={onSubmit}
            />
        </>
    );
};
