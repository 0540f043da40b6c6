"""The parts of MusicBrainz release JSON that the catalog reads. Other keys are ignored."""

from pydantic import BaseModel, ConfigDict


class Document(BaseModel):
    model_config = ConfigDict(
        alias_generator=lambda name: name.replace("_", "-"), coerce_numbers_to_str=True
    )


class ArtistDocument(Document):
    name: str | None = None
    sort_name: str | None = None


class CreditDocument(Document):
    name: str | None = None
    joinphrase: str | None = None
    artist: ArtistDocument | None = None


class GenreDocument(Document):
    name: str
    count: int | None = None


class LabelDocument(Document):
    name: str | None = None


class LabelInfoDocument(Document):
    label: LabelDocument | None = None
    catalog_number: str | None = None


class RecordingDocument(Document):
    title: str | None = None
    length: int | None = None


class TrackDocument(Document):
    title: str | None = None
    number: str | None = None
    length: int | None = None
    artist_credit: list[CreditDocument] | None = None
    recording: RecordingDocument | None = None


class MediumDocument(Document):
    format: str | None = None
    pregap: TrackDocument | None = None
    tracks: list[TrackDocument] | None = None


class ReleaseGroupDocument(Document):
    genres: list[GenreDocument] | None = None


class ReleaseDocument(Document):
    id: str
    title: str
    artist_credit: list[CreditDocument]
    status: str | None = None
    date: str | None = None
    country: str | None = None
    barcode: str | None = None
    disambiguation: str | None = None
    label_info: list[LabelInfoDocument] | None = None
    genres: list[GenreDocument] | None = None
    release_group: ReleaseGroupDocument | None = None
    media: list[MediumDocument] | None = None
