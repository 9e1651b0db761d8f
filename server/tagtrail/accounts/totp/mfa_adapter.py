from allauth.mfa.adapter import DefaultMFAAdapter

from tagtrail.organisations.encryption import decrypt_secret, encrypt_secret


class MFAAdapter(DefaultMFAAdapter):
    error_messages = {
        **DefaultMFAAdapter.error_messages,
        "incorrect_code": "That code is not correct or was already used. Try the next one.",
    }

    def encrypt(self, text: str) -> str:
        return encrypt_secret(text)

    def decrypt(self, encrypted_text: str) -> str:
        return decrypt_secret(encrypted_text)
