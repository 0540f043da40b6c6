"""The release catalog: import, barcode lookup and search."""
