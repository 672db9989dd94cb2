CREATE VIRTUAL TABLE report_search USING fts5(search_text, tokenize = 'trigram case_sensitive 1');
