/* On a phone, a multiline input is as tall as its text. */
textarea {
  field-sizing: content;
}
