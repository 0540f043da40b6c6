"""Pure mappings from the documents of a data source to releases."""
