-- Arrays are JSON text. A pinyin column beside Chinese text has one syllable for each Han character.

CREATE TABLE Metadata (key TEXT PRIMARY KEY, value NOT NULL);

CREATE TABLE Character (
  id INTEGER PRIMARY KEY, -- Unicode code point
  char TEXT NOT NULL,
  level INTEGER, -- 1 to 3 in 通用规范汉字表, otherwise null
  pinyin TEXT NOT NULL, -- first reading
  strokeCount INTEGER NOT NULL,
  strokeSequence TEXT NOT NULL,
  radicalId INTEGER NOT NULL REFERENCES Radical,
  radicalForm TEXT NOT NULL,
  extraStrokes INTEGER NOT NULL,
  structure TEXT NOT NULL,
  frequencyRank INTEGER,
  formation TEXT,
  components TEXT,
  etymology TEXT,
  etymologyPinyin TEXT
);
CREATE INDEX CharacterByRadical ON Character (radicalId);
CREATE INDEX CharacterByStrokeCount ON Character (strokeCount);
CREATE INDEX CharacterByFrequency ON Character (frequencyRank);

-- A list has up to 2,000 characters. Parallel strings cross into JavaScript many times faster than as many rows.
CREATE TABLE StrokeCountList (
  strokeCount INTEGER PRIMARY KEY,
  chars TEXT NOT NULL,
  pinyin TEXT NOT NULL,
  levels TEXT NOT NULL, -- one digit for each character, 0 if it has no level
  firstStrokes TEXT NOT NULL -- two stroke classes for each character, one if strokeCount is 1
);

CREATE TABLE Reading (
  id INTEGER PRIMARY KEY,
  charId INTEGER NOT NULL REFERENCES Character,
  "order" INTEGER NOT NULL,
  pinyin TEXT NOT NULL,
  pinyinPlain TEXT NOT NULL,
  tone INTEGER NOT NULL,
  audioFile TEXT,
  hintWord TEXT,
  -- These repeat other tables, so that a search needs no join.
  firstSense TEXT,
  level INTEGER,
  searchRank INTEGER NOT NULL
);
CREATE UNIQUE INDEX ReadingByCharacter ON Reading (charId, "order");
CREATE INDEX ReadingByPinyin ON Reading (pinyinPlain, tone);

CREATE TABLE DictationPhrases (charId INTEGER PRIMARY KEY REFERENCES Character, phrases TEXT NOT NULL);

CREATE TABLE Syllable (
  pinyinPlain TEXT NOT NULL,
  tone INTEGER NOT NULL,
  pinyin TEXT NOT NULL,
  audioFile TEXT,
  sampleChar TEXT NOT NULL,
  sampleLevel INTEGER,
  PRIMARY KEY (pinyinPlain, tone)
) WITHOUT ROWID;

CREATE TABLE Definition (
  id INTEGER PRIMARY KEY,
  readingId INTEGER NOT NULL REFERENCES Reading,
  "order" INTEGER NOT NULL,
  text TEXT NOT NULL,
  pinyin TEXT NOT NULL
);
CREATE UNIQUE INDEX DefinitionByReading ON Definition (readingId, "order");

CREATE TABLE Word (
  id INTEGER PRIMARY KEY, -- rank by usefulness to a child
  word TEXT NOT NULL,
  pinyin TEXT NOT NULL,
  isIdiom INTEGER NOT NULL,
  audioFiles TEXT NOT NULL,
  meaning TEXT,
  meaningPinyin TEXT,
  example TEXT,
  examplePinyin TEXT,
  synonyms TEXT NOT NULL,
  antonyms TEXT NOT NULL
);
CREATE INDEX WordByText ON Word (word);

CREATE TABLE WordSearchKey (
  searchKey TEXT NOT NULL,
  wordId INTEGER NOT NULL REFERENCES Word,
  PRIMARY KEY (searchKey, wordId)
) WITHOUT ROWID;

CREATE TABLE CharacterWord (
  id INTEGER PRIMARY KEY,
  charId INTEGER NOT NULL REFERENCES Character,
  "order" INTEGER NOT NULL,
  readingId INTEGER NOT NULL REFERENCES Reading,
  definitionId INTEGER REFERENCES Definition,
  wordId INTEGER NOT NULL REFERENCES Word
);
CREATE UNIQUE INDEX CharacterWordByCharacter ON CharacterWord (charId, "order");

CREATE VIEW Compound AS
SELECT CharacterWord.*, word, pinyin, meaning, isIdiom FROM CharacterWord JOIN Word ON Word.id = wordId;

CREATE TABLE Radical (
  id INTEGER PRIMARY KEY, -- index in GF 0011
  form TEXT NOT NULL,
  variants TEXT NOT NULL,
  strokeCount INTEGER NOT NULL,
  name TEXT NOT NULL
);

CREATE TABLE RadicalForm (
  radicalId INTEGER NOT NULL REFERENCES Radical,
  form TEXT NOT NULL,
  name TEXT NOT NULL,
  strokeCount INTEGER NOT NULL,
  standardCharacterCount INTEGER NOT NULL
);
CREATE INDEX RadicalFormByStrokeCount ON RadicalForm (strokeCount, standardCharacterCount DESC);

CREATE TABLE RadicalIndex (
  charId INTEGER NOT NULL REFERENCES Character,
  "order" INTEGER NOT NULL, -- 0 is the primary radical
  radicalId INTEGER NOT NULL REFERENCES Radical,
  form TEXT NOT NULL,
  name TEXT NOT NULL,
  extraStrokes INTEGER NOT NULL,
  PRIMARY KEY (charId, "order")
) WITHOUT ROWID;
CREATE INDEX RadicalIndexByRadical ON RadicalIndex (radicalId, form, extraStrokes);

CREATE TABLE StandardForm (
  charId INTEGER NOT NULL REFERENCES Character,
  "order" INTEGER NOT NULL,
  standardId INTEGER NOT NULL REFERENCES Character,
  kind TEXT NOT NULL,
  PRIMARY KEY (charId, "order")
) WITHOUT ROWID;

CREATE TABLE SimilarCharacter (
  charId INTEGER NOT NULL REFERENCES Character,
  "order" INTEGER NOT NULL,
  similarId INTEGER NOT NULL REFERENCES Character,
  PRIMARY KEY (charId, "order")
) WITHOUT ROWID;

CREATE TABLE StrokeData (
  charId INTEGER PRIMARY KEY REFERENCES Character,
  strokes TEXT NOT NULL,
  medians TEXT NOT NULL,
  strokeTypes TEXT NOT NULL
);
