{% extends "share/layout.html" %}
{% from "web/components.html" import cover, stylesheet %}
{% from "web/icons.html" import icon %}

{% macro detail(label, value, class="") %}
{% if value %}<div class="{{ class }}"><dt>{{ label }}</dt><dd>{{ value }}</dd></div>{% endif %}
{% endmacro %}

{% macro rating(star_count) %}
<span class="rating" role="img" aria-label="{{ star_count }} of 5 stars">
    {% for index in range(5) %}{{ icon("star", "filled" if index < star_count else "") }}{% endfor %}
</span>
{% endmacro %}

{% block title %}{{ album.title }} by {{ album.artist }}{% endblock %}

{% block description %}{{ summary }}{% endblock %}

{% block head %}
{{ super() }}
{{ stylesheet("album-detail") }}
{{ stylesheet("print", media="print") }}
{% endblock %}

{% block back %}
<a class="icon-button" href="{{ build_list_url(list=album.list, page=query.page) }}" aria-label="Back to the {{ LIST_LABELS[album.list] }}">{{ icon("arrow-left") }}</a>
{% endblock %}

{% block main %}
<div class="backdrop">{{ cover(album.artist, album.title, cover_url) }}</div>
<div class="hero">
    <div class="hero-artwork">
        <span class="sleeve">{{ cover(album.artist, album.title, cover_url) }}<span class="disc disc-{{ album.format }}"></span></span>
    </div>
    <div class="hero-text">
        <h1 {% if album.title | length > 48 %}class="long-title"{% endif %}>{{ album.title }}</h1>
        <a class="hero-artist" href="{{ build_list_url(list=album.list, q=album.artist, format='all') }}">{{ album.artist }}</a>
        <p class="hero-summary">{{ self.description() }}</p>
    </div>
</div>

<div class="column">
    {% if viewer.is_owner %}
    {% set personal_details %}
    {{ detail("Rating", album.rating and rating(album.rating)) }}
    {{ detail("Media", album.media_grade) }}
    {{ detail("Sleeve", album.sleeve_grade) }}
    {{ detail("Location", album.storage_location) }}
    {{ detail("Price paid", album.purchase_price is not none and album.purchase_price | format_price(album.currency)) }}
    {{ detail("Top price", album.max_price is not none and album.max_price | format_price(album.currency)) }}
    {{ detail("Store", album.purchase_store) }}
    {{ detail("Purchased", album.purchase_date and album.purchase_date | format_date) }}
    {{ detail("Barcode", album.barcode) }}
    {{ detail("Notes", album.notes, "notes") }}
    {% endset %}
    {% if personal_details | trim %}
    <section>
        <div class="section-heading"><h2>Your copy</h2>Only you can see this</div>
        <dl class="card rows">{{ personal_details }}</dl>
    </section>
    {% endif %}
    {% endif %}
    <section class="release-details">
        <div class="section-heading"><h2>Details</h2></div>
        <dl class="card rows">
            {{ detail("List", LIST_LABELS[album.list]) }}
            {{ detail("Label", album.label) }}
            {{ detail("Catalog number", album.catalog_number) }}
            {{ detail("Country", album.country) }}
            {{ detail("Edition", album.edition) }}
        </dl>
    </section>
</div>

<div class="column">
    {% for group in track_groups %}
    <section>
        <div class="section-heading"><h2>{{ group.title }}</h2>{{ "Total: " ~ track_summary if loop.first }}</div>
        <ol class="card rows">
            {% for track in group.tracks %}
            <li>
                <span class="track-number">{{ track.printedNumber or track.position }}</span>
                <span class="track-title">{{ track.title }} {% if track.artist %}<span class="track-artist">{{ track.artist }}</span>{% endif %}</span>
                {% if track.lengthSec is number %}<span class="track-length">{{ track.lengthSec | format_track_length }}</span>{% endif %}
            </li>
            {% endfor %}
        </ol>
    </section>
    {% else %}
    <section>
        <div class="section-heading"><h2>Tracks</h2></div>
        <p class="card muted">No tracks are listed for this album.</p>
    </section>
    {% endfor %}
</div>
{% endblock %}
