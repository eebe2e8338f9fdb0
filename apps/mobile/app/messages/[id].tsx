export { MessagesScreen as default } from '@/components/shared/messages/MessagesScreen';
