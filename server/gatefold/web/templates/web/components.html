{% from "web/icons.html" import icon %}

{% macro stylesheet(name, media="all") -%}
<link rel="stylesheet" href="{{ url_for('assets.get_file', filename=name ~ '.css') }}" media="{{ media }}">
{%- endmacro %}

{# The pattern is always drawn, so that it also shows while the image loads and when it fails. #}
{% macro cover(artist, title, image_url=none) -%}
<span class="cover">
    {{- render_cover_pattern(artist, title) -}}
    {% if image_url %}<img src="{{ image_url }}" alt="" loading="lazy" decoding="async">{% endif -%}
</span>
{%- endmacro %}

{% macro illustration(icon_name) %}
<div class="sleeve illustration"><span class="cover">{{ icon(icon_name) }}</span><span class="disc disc-vinyl"></span></div>
{% endmacro %}

{% macro feature(icon_name, title, description) %}
<li>{{ icon(icon_name) }}<p><strong>{{ title }}</strong> {{ description }}</p></li>
{% endmacro %}

{% macro notices() %}
{% for message in get_flashed_messages() %}
<div class="notice" role="status">{{ icon("check") }}{{ message }}</div>
{% endfor %}
{% endmacro %}

{% macro csrf_field() -%}
<input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{%- endmacro %}

{% macro input(field) %}
{% set error_attributes = {"aria-invalid": "true", "aria-describedby": field.id ~ "-error"} if field.errors else {} %}
{{ field(class="input", **dict(kwargs, **error_attributes)) }}
{% endmacro %}

{% macro field_error(field) %}
{% if field.errors %}<p class="field-error" id="{{ field.id }}-error" role="alert">{{ field.errors[0] }}</p>{% endif %}
{% endmacro %}

{% macro labeled_field(field) %}
<div class="field">{{ field.label }}{{ input(field, **kwargs) }}{{ field_error(field) }}</div>
{% endmacro %}

{% macro sign_in_form(form) %}
<form class="card form" method="post">
    {{ csrf_field() }}
    {{ labeled_field(form.email, autocomplete="username", autocapitalize="none", spellcheck="false", inputmode="email") }}
    {{ labeled_field(form.password, autocomplete="current-password") }}
    <button class="button button-primary">Sign In</button>
</form>
{% endmacro %}

{% macro sign_out_form(action_url) %}
<form method="post" action="{{ action_url }}">{{ csrf_field() }}<button class="chip">{{ icon("sign-out") }}Sign Out</button></form>
{% endmacro %}

{% macro page_numbers(pagination, build_url, neighbor_count) %}
{% set page, page_count = pagination.number, pagination.page_count %}
{% set numbers = [1, page_count] + range(page - neighbor_count, page + neighbor_count + 1) | list %}
{% for number in numbers | unique | sort if 1 <= number <= page_count %}
{% if not loop.first and number > loop.previtem + 1 %}<span class="muted" aria-hidden="true">…</span>{% endif %}
<a class="chip" href="{{ build_url(page=number) }}" aria-label="Page {{ number }}" {% if number == page %}aria-current="page"{% endif %}>{{ number }}</a>
{% endfor %}
{% endmacro %}

{# `build_url` takes the keyword argument `page`. #}
{% macro page_links(pagination, build_url) %}
{% set page, page_count = pagination.number, pagination.page_count %}
{% if page_count > 1 %}
<nav class="pagination" aria-label="Pages">
    {% if page > 1 %}
    <a class="icon-button" href="{{ build_url(page=page - 1) }}" rel="prev" aria-label="Previous page">{{ icon("arrow-left") }}</a>
    {% endif %}
    <div class="page-numbers page-numbers-narrow">{{ page_numbers(pagination, build_url, neighbor_count=0) }}</div>
    <div class="page-numbers page-numbers-wide">{{ page_numbers(pagination, build_url, neighbor_count=2) }}</div>
    {% if page < page_count %}
    <a class="icon-button" href="{{ build_url(page=page + 1) }}" rel="next" aria-label="Next page">{{ icon("arrow-right") }}</a>
    {% endif %}
</nav>
{% endif %}
{% endmacro %}
