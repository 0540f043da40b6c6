{% extends "share/layout.html" %}
{% from "web/components.html" import cover, illustration, page_links, stylesheet %}
{% from "web/icons.html" import icon %}
{% set is_printable = query.view == "print" %}

{% block title %}{{ "Your albums" if viewer.is_owner else "Shared albums" }}{% endblock %}

{% block description -%}
{{ album_counts.collection | format_count }} in the Collection · {{ album_counts.wishlist | format_count }} on the Wish List
{%- endblock %}

{% block head %}
{{ super() }}
{{ stylesheet("toolbar") }}
{{ stylesheet("album-list") }}
{{ stylesheet("pagination") }}
{{ stylesheet("print", media="all" if is_printable else "print") }}
{% endblock %}

{% block back %}
{% if is_printable %}<a class="icon-button" href="{{ build_list_url(view='grid') }}" aria-label="Back to covers">{{ icon("arrow-left") }}</a>{% endif %}
{% endblock %}

{% block main %}
<div class="list-heading">
    <h1>{{ self.title() }}</h1>
    <p>{{ self.description() }}</p>
</div>
{% include "share/toolbar.html" %}

{% if albums %}
{% if query.is_filtered %}
<p class="match-count">
    {{ pagination.item_count | format_count("album") }}
    {%- if query.format != "all" %} on {{ FORMAT_LABELS[query.format] }}{% endif %}
    {%- if query.q %} matching “{{ query.q }}”{% endif %}
</p>
{% endif %}
<h2 class="print-caption">{{ LIST_LABELS[query.list] }}{% if pagination.page_count > 1 %}, part {{ pagination.number }} of {{ pagination.page_count }}{% endif %}</h2>
<ul class="albums albums-{{ query.view }}" aria-label="{{ LIST_LABELS[query.list] }}">
    {% for album in albums %}
    <li><a class="album" href="{{ album.url }}">
        {% if not is_printable %}
        <span class="sleeve">{{ cover(album.artist, album.title, album.cover_url) }}<span class="disc disc-{{ album.format }}"></span></span>
        {% endif %}
        <span class="album-title">{{ album.title }}</span>
        <span class="album-artist">{{ album.artist }}</span>
        <span class="album-pressing">{{ album.pressing }}</span>
        <span class="album-release">{{ album.release }}</span>
    </a></li>
    {% endfor %}
</ul>
{{ page_links(pagination, build_list_url) }}
{% else %}
{% set other_list = "wishlist" if query.list == "collection" else "collection" %}
<div class="panel">
    {% if album_counts[query.list] %}
    {{ illustration("search") }}
    <h2>No albums match</h2>
    <p>{{ "Try another artist, title, label, catalog number or track." if query.q else "This list has no albums in that format." }}</p>
    <a class="button button-primary" href="{{ build_list_url(q='', format='all') }}">Show All Albums</a>
    {% else %}
    {{ illustration("disc" if query.list == "collection" else "heart") }}
    <h2>The {{ LIST_LABELS[query.list] }} is empty</h2>
    <p>{{ "Albums you add in the app appear here once they sync." if viewer.is_owner else "Albums appear here as soon as the owner adds them." }}</p>
    {% endif %}
    {% if album_counts[other_list] %}
    <a class="button" href="{{ build_list_url(list=other_list) }}">{{ "Search" if query.q else "See" }} the {{ LIST_LABELS[other_list] }}</a>
    {% endif %}
</div>
{% endif %}
{% endblock %}

{% block footer_links %}
{% if albums and not is_printable %}<a href="{{ build_list_url(view='print') }}">{{ icon("print") }}Printable List</a>{% endif %}
{{ super() }}
{% endblock %}
