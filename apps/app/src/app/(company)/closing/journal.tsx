export { JournalScreen as default } from '#screens/closing/books/JournalScreen';
