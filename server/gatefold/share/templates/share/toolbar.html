{% from "web/icons.html" import icon %}
<div class="toolbar">
    <nav class="segments" aria-label="Lists">
        {% for value, label in LIST_LABELS.items() %}
        <a href="{{ build_list_url(list=value) }}" {% if value == query.list %}aria-current="page"{% endif %}>{{ label }}</a>
        {% endfor %}
    </nav>
    <form class="search" role="search" action="{{ viewer.list_path }}">
        {% for name, value in query.build_parameters(q="", page=1).items() %}
        <input type="hidden" name="{{ name }}" value="{{ value }}">
        {% endfor %}
        <button class="icon-button" aria-label="Search">{{ icon("search") }}</button>
        <input type="search" name="q" value="{{ query.q }}" maxlength="{{ MAX_SEARCH_LENGTH }}" autocomplete="off"
            placeholder="Search this list" aria-label="Search this list">
        {% if query.q %}<a class="icon-button" href="{{ build_list_url(q='') }}" aria-label="Clear search">{{ icon("close") }}</a>{% endif %}
    </form>
    {% if query.view == "grid" %}
    <a class="icon-button" href="{{ build_list_url(view='rows', page=pagination.number) }}" aria-label="Show as rows">{{ icon("list") }}</a>
    {% else %}
    <a class="icon-button" href="{{ build_list_url(view='grid', page=pagination.number) }}" aria-label="Show as grid">{{ icon("grid") }}</a>
    {% endif %}
    <nav class="filters" aria-label="Format and order">
        {% for value, label in dict(all="All", **FORMAT_LABELS).items() %}
        <a class="chip" href="{{ build_list_url(format=value) }}" {% if value == query.format %}aria-current="true"{% endif %}>{{ label }}</a>
        {% endfor %}
        <details class="sort-menu">
            <summary class="chip">{{ icon("sort") }}<span class="visually-hidden">Sort by </span>{{ SORT_LABELS[query.sort] }}</summary>
            <ul class="card">
                {% for value, label in SORT_LABELS.items() %}
                <li>
                    <a href="{{ build_list_url(sort=value) }}" {% if value == query.sort %}aria-current="true"{% endif %}>
                        {{- label }}{{ icon("check") if value == query.sort -}}
                    </a>
                </li>
                {% endfor %}
            </ul>
        </details>
    </nav>
</div>
