// A closed page runs nothing: a browser catches up with its pushes when it is next opened.
