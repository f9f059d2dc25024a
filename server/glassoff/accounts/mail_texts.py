from dataclasses import dataclass

from glassoff.accounts.schemas import Language


@dataclass(frozen=True)
class CodeMailText:
    subject: str
    instruction: str
    footer: str


CODE_MAIL_TEXTS: dict[Language, CodeMailText] = {
    "en": CodeMailText(
        subject="Your Glassoff code",
        instruction="Enter this code in Glassoff. It works once, for {minutes} minutes.",
        footer="If you didn't ask for it, you can ignore this e-mail.",
    ),
    "es": CodeMailText(
        subject="Tu código de Glassoff",
        instruction="Escribe este código en Glassoff. Sirve una vez, durante {minutes} minutos.",
        footer="Si no lo has pedido, puedes ignorar este correo.",
    ),
    "pt": CodeMailText(
        subject="Seu código do Glassoff",
        instruction="Digite este código no Glassoff. Ele vale uma vez, por {minutes} minutos.",
        footer="Se você não pediu este código, pode ignorar este e-mail.",
    ),
    "fr": CodeMailText(
        subject="Ton code Glassoff",
        instruction="Saisis ce code dans Glassoff. Il sert une fois, pendant {minutes} minutes.",
        footer="Si tu ne l'as pas demandé, tu peux ignorer cet e-mail.",
    ),
    "de": CodeMailText(
        subject="Dein Glassoff-Code",
        instruction="Gib diesen Code in Glassoff ein. Er gilt einmal und für {minutes} Minuten.",
        footer="Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
    ),
    "it": CodeMailText(
        subject="Il tuo codice Glassoff",
        instruction="Inserisci questo codice in Glassoff. Vale una volta, per {minutes} minuti.",
        footer="Se non l'hai richiesto, puoi ignorare questa e-mail.",
    ),
}
